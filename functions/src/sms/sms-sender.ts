export type SmsSender = {
  /** Resolves once the gateway has accepted the message, and rejects if it refuses or does not answer. `to` is E.164. */
  send: (to: string, text: string) => Promise<void>;
};
