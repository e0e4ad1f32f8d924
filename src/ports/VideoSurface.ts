// A video player with no controls of its own, which fills its parent.

export interface VideoSurfaceProps {
  uri: string;
  isPaused: boolean;
  onProgress: (positionS: number) => void;
  /** Playback has ended, and the player is back at the start. */
  onEnd: () => void;
  onError: () => void;
}
