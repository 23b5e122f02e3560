import type {Request} from 'express';

/** Returns the response body, nothing for a 204, or a `FakeRefusal`. */
export type FakeHandler = (request: Request<Record<string, string>>) => unknown;

/** Keyed by method and path, such as `GET /titles/:id`. */
export type FakeRoutes = Record<string, FakeHandler>;

export class FakeRefusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly message: string,
  ) {}
}
