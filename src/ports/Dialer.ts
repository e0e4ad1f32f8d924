// Phone calls.

export interface Dialer {
  /** False on iPhone, where every call needs a tap. */
  readonly canPlaceCalls: boolean;
  /**
   * Starts a call with no tap, in any app state. Returns false when the call permission is
   * missing, and throws on any other failure. Synchronous, so that an escalation cannot hang.
   */
  placeCall(phoneE164: string, options: { useSpeakerphone: boolean }): boolean;
  /** Opens the system dialer or call prompt. Has no effect while the app is in the background. */
  openDialer(phoneNumber: string): Promise<void>;
  /** A hint: some phones keep reporting a call that has ended. Always false on iPhone. */
  isCallActive(): boolean;
}
