import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface TransferOptions {
  /** A multipart body, instead of `body`. */
  formData?: FormData;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives a fraction from 0 to 1. */
  onUploadProgress?: (progress: number) => void;
}

type RouteWithMethod<Method extends HttpMethod> = {
  [Route in keyof paths]: paths[Route][Method] extends { responses: unknown }
    ? Route
    : never;
}[keyof paths];

type JsonContent<Message> = Message extends {
  content: { 'application/json': infer Data };
}
  ? Data
  : void;

type RequestOptions<Operation> = Operation extends {
  parameters: infer Parameters;
  requestBody?: infer Body;
}
  ? Omit<Parameters, 'header' | 'cookie'> & {
      body?: JsonContent<NonNullable<Body>>;
    } & TransferOptions
  : never;

type ResponseData<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** The options argument, which is optional when all of its properties are. */
type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

export type RequestFunction<Method extends HttpMethod> = <
  Route extends RouteWithMethod<Method>,
>(
  route: Route,
  ...options: OptionsArgument<RequestOptions<paths[Route][Method]>>
) => Promise<ResponseData<paths[Route][Method]>>;
