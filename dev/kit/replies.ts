import * as v from 'valibot';

export type KitRequest = {method: string; path: string; body?: unknown};
export type KitReply = {status: number; body: unknown};

export const OK_REPLY: KitReply = {status: 200, body: {ok: true}};

export function createErrorReply(status: number, error: string): KitReply {
  return {status, body: {ok: false, error}};
}

/** Calls `handleBody` with the parsed body, or answers 400 with the first validation issue. */
export function validateBody<Body>(
  schema: v.GenericSchema<unknown, Body>,
  body: unknown,
  handleBody: (body: Body) => KitReply | void,
): KitReply {
  const result = v.safeParse(schema, body);
  if (result.success) {
    return handleBody(result.output) ?? OK_REPLY;
  }
  const [issue] = result.issues;
  const path = v.getDotPath(issue) ?? 'body';
  return createErrorReply(400, `${path}: ${issue.message}`);
}
