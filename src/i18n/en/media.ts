// English text for the camera and the gallery.

export const MEDIA_TEXT = {
  camera: {
    title: 'Camera',
    mode: 'Capture mode',
    photo: 'Photo',
    video: 'Video',
    takePhoto: 'Take photo',
    startRecording: 'Start recording',
    stopRecording: 'Stop recording',
    flip: 'Switch camera',
    starting: 'Starting the camera…',
    denied: {
      camera: {
        title: 'Camera access is off',
        message: 'Allow the camera to take photos and videos. They stay on this phone.',
      },
      microphone: {
        title: 'Microphone access is off',
        message: 'Video needs the microphone. You can still take photos.',
      },
    },
    unavailable: {
      no_camera: {
        title: 'No camera found',
        message: 'Try switching to the other camera.',
      },
      failed: {
        title: "The camera didn't start",
        message: 'Close other apps that use it and try again.',
      },
    },
    keep: 'Keep',
    kept: 'Saved in your gallery',
  },
  media: {
    title: 'Gallery',
    emptyTitle: 'No photos or videos yet',
    emptyMessage: 'What you capture stays here, on this phone, with its time and position.',
    openCamera: 'Open the camera',
    share: 'Share',
    play: 'Play',
    pause: 'Pause',
    missingTitle: 'File missing',
    missingMessage: "This file is gone or can't be opened. Its time and position are kept.",
    deleteTitle: {
      photo: 'Delete this photo?',
      video: 'Delete this video?',
    },
    deleteMessage: "The file is removed from this phone. This can't be undone.",
    failure: {
      capture_failed: "That didn't capture. Try again.",
      disk_full: 'Your phone is full. Free up space and try again.',
      file_missing: "The file is missing, so it can't be shared.",
      share_failed: "Couldn't share. Try again.",
    },
  },
};
