export type RequestFailure = {
  kind:
    | 'timeout'
    /** Refused, reset, unresolved or blocked by the system. The platforms do not distinguish these. */
    | 'unreachable'
    /** Dropped or replaced by the app, which says nothing about the kit. */
    | 'cancelled'
    /** The kit replied `{ok: false}`. */
    | 'refused'
    | 'errorStatus'
    | 'invalidReply'
    | 'replyTooLarge';
  /** The kit's own explanation of a refusal. */
  kitMessage?: string;
};

export type RequestResult<Value> =
  {ok: true; value: Value} | {ok: false; failure: RequestFailure};

export function createFailure(
  kind: RequestFailure['kind'],
): RequestResult<never> {
  return {ok: false, failure: {kind}};
}

/** Whether no reply arrived, in which case a write may or may not have been applied. */
export function isUnanswered({kind}: RequestFailure): boolean {
  return kind === 'timeout' || kind === 'unreachable' || kind === 'cancelled';
}
