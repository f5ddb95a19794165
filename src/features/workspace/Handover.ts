/** Delivers each value exactly once to a receiver that may not be mounted yet. */
export class Handover<Value> {
  private readonly pendingValues: Value[] = [];
  private receiver: ((value: Value) => void) | null = null;

  send(value: Value): void {
    if (this.receiver) this.receiver(value);
    else this.pendingValues.push(value);
  }

  /** Returns a function that detaches `receiver`. */
  attachReceiver(receiver: (value: Value) => void): () => void {
    this.receiver = receiver;
    for (const value of this.pendingValues.splice(0)) receiver(value);
    return () => {
      if (this.receiver === receiver) this.receiver = null;
    };
  }
}
