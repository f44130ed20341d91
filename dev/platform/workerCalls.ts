type CallOutcome = { callId: number } & ({ result: unknown } | { error: unknown });

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** The page's side of a worker that runs `serveCalls`. */
export class WorkerClient<Call> {
  private readonly pendingCalls = new Map<number, PendingCall>();
  private nextCallId = 0;
  private stopError: Error | null = null;

  constructor(private readonly worker: Worker) {
    worker.onmessage = ({ data }: MessageEvent<CallOutcome>) => this.settleCall(data);
    worker.onerror = ({ message }) => this.stopWorker(new Error(`The worker failed: ${message}`));
  }

  async sendCall<Result>(call: Call): Promise<Result> {
    if (this.stopError) throw this.stopError;
    const callId = this.nextCallId++;
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(callId, { resolve, reject });
      this.worker.postMessage({ callId, call });
    });
  }

  /** Pending and later calls reject with `error`. */
  stopWorker(error: Error) {
    this.stopError = error;
    this.worker.terminate();
    for (const callId of this.pendingCalls.keys()) this.settleCall({ callId, error });
  }

  private settleCall(outcome: CallOutcome) {
    const pendingCall = this.pendingCalls.get(outcome.callId);
    this.pendingCalls.delete(outcome.callId);
    if ('error' in outcome) pendingCall?.reject(outcome.error);
    else pendingCall?.resolve(outcome.result);
  }
}

/** Inside a worker, answers the calls of a `WorkerClient`. */
export function serveCalls<Call>(executeCall: (call: Call) => Promise<unknown>) {
  const sendOutcome = (outcome: CallOutcome) => self.postMessage(outcome);
  self.onmessage = ({ data: { callId, call } }: MessageEvent<{ callId: number; call: Call }>) =>
    executeCall(call).then(
      (result) => sendOutcome({ callId, result }),
      (error: unknown) => sendOutcome({ callId, error }),
    );
}
