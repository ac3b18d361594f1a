import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export type HttpMethod = 'get' | 'post' | 'put' | 'delete';

/** The paths that have an operation for `Method`. */
export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

export interface RequestOptions<Operation> {
  path?: Operation extends { parameters: { path: infer Parameters } } ? Parameters : never;
  query?: Operation extends { parameters: { query?: infer Parameters } } ? Parameters : never;
  body?: Operation extends { requestBody: JsonContent<infer Body> } ? Body : never;
}

export type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> };
}
  ? Body
  : void;
