/** Never throws or rejects: a missing or failing engine is silent. */
export interface Speaker {
  /** `rate` runs from 0.5 to 1.5, and 1 is normal speech. */
  speak(text: string, rate: number): Promise<void>;
  stop(): Promise<void>;
}
