/** A value that is set once, and can be both awaited and looked at. The first `set` wins. */
export class Latch<T> {
  value: T | undefined;
  readonly promise: Promise<T>;
  private resolve!: (value: T) => void;

  constructor() {
    this.promise = new Promise((resolve) => (this.resolve = resolve));
  }

  get isSet(): boolean {
    return this.value !== undefined;
  }

  set(value: T): void {
    this.value ??= value;
    this.resolve(this.value);
  }

  /** Waits for the value, and sets `fallback` if none has come in time. */
  async within(timeoutMs: number, fallback: T): Promise<T> {
    const timer = setTimeout(() => this.set(fallback), timeoutMs);
    await this.promise;
    clearTimeout(timer);
    return this.promise;
  }
}
