// Spanish text for the camera and the gallery.

export const MEDIA_TEXT = {
  camera: {
    title: 'Cámara',
    mode: 'Modo de captura',
    photo: 'Foto',
    video: 'Vídeo',
    takePhoto: 'Hacer foto',
    startRecording: 'Empezar a grabar',
    stopRecording: 'Parar de grabar',
    flip: 'Cambiar de cámara',
    starting: 'Iniciando la cámara…',
    denied: {
      camera: {
        title: 'No hay acceso a la cámara',
        message: 'Permite la cámara para hacer fotos y vídeos. Se quedan en este móvil.',
      },
      microphone: {
        title: 'No hay acceso al micrófono',
        message: 'El vídeo necesita el micrófono. Puedes seguir haciendo fotos.',
      },
    },
    unavailable: {
      no_camera: {
        title: 'No se ha encontrado la cámara',
        message: 'Prueba a cambiar a la otra cámara.',
      },
      failed: {
        title: 'La cámara no se ha iniciado',
        message: 'Cierra otras apps que la usen e inténtalo de nuevo.',
      },
    },
    keep: 'Conservar',
    kept: 'Guardado en tu galería',
  },
  media: {
    title: 'Galería',
    emptyTitle: 'Aún no hay fotos ni vídeos',
    emptyMessage: 'Lo que captures se queda aquí, en este móvil, con su hora y su posición.',
    openCamera: 'Abrir la cámara',
    share: 'Compartir',
    play: 'Reproducir',
    pause: 'Pausar',
    missingTitle: 'Falta el archivo',
    missingMessage:
      'El archivo ya no está o no se puede abrir. Se conservan su hora y su posición.',
    deleteTitle: {
      photo: '¿Eliminar esta foto?',
      video: '¿Eliminar este vídeo?',
    },
    deleteMessage: 'El archivo se borrará de este móvil. No se puede deshacer.',
    failure: {
      capture_failed: 'No se ha podido capturar. Inténtalo de nuevo.',
      disk_full: 'El móvil está lleno. Libera espacio e inténtalo de nuevo.',
      file_missing: 'Falta el archivo, así que no se puede compartir.',
      share_failed: 'No se ha podido compartir. Inténtalo de nuevo.',
    },
  },
};
