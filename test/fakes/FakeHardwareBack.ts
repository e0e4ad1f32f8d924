// A Back button that can be pressed.
import type { HardwareBack } from '../../src/ports/HardwareBack';

export class FakeHardwareBack implements HardwareBack {
  private listeners: (() => void)[] = [];

  subscribeToPress(listener: () => void): () => void {
    this.listeners.push(listener);
    return () => {
      this.listeners = this.listeners.filter(other => other !== listener);
    };
  }

  press(): void {
    this.listeners[this.listeners.length - 1]?.();
  }
}
