import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

type Thunk<Result> = ThunkAction<Result, unknown, unknown, UnknownAction>;

interface MutationEndpoint<Argument, Result> {
  initiate(
    argument: Argument,
    options: { track: boolean },
  ): Thunk<{ unwrap(): Promise<Result> }>;
}

/** Calls an endpoint from a thunk. The response is not kept in the store. */
export function callApi<Argument, Result>(
  endpoint: MutationEndpoint<Argument, Result>,
  argument: Argument,
): Thunk<Promise<Result>> {
  return dispatch =>
    dispatch(endpoint.initiate(argument, { track: false })).unwrap();
}
