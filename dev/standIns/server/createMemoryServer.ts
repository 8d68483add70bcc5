import { downloadFile, pullChanges, pushChanges, uploadFile } from './contentRoutes';
import {
  RouteError,
  type RouteHandler,
  type ServerDependencies,
  type ServerState,
} from './serverState';
import { createShare, deleteHome, listMembers, revokeShare } from './shareRoutes';

export interface ServerSwitches {
  delayMs: number;
  /** `unavailable` answers 503. `lostResponse` handles the request and then drops the connection. */
  failure: 'none' | 'unavailable' | 'lostResponse';
  /** Answers every request with 401. */
  isRefusing: boolean;
}

export interface MemoryServer {
  fetch: (request: Request) => Promise<Response>;
  /** Mutable. */
  switches: ServerSwitches;
  state: ServerState;
  /** The method and path of each request so far, as `GET /shares`. */
  requestLog: string[];
  /** Acts as a restore from an empty backup: each home keeps its tokens and gets a new epoch. */
  restoreEmptyBackup: () => void;
}

const HANDLERS_BY_ROUTE: Record<string, RouteHandler> = {
  'POST /shares': createShare,
  'GET /shares': listMembers,
  'DELETE /shares/{id}': revokeShare,
  'DELETE /homes/{id}': deleteHome,
  'GET /homes/{id}/changes': pullChanges,
  'POST /homes/{id}/changes': pushChanges,
  'PUT /attachments/{id}': uploadFile,
  'GET /attachments/{id}': downloadFile,
};

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    });
  });
}

function createResponse(result: unknown): Response {
  if (result === undefined) return new Response(null, { status: 204 });
  return new Response(result instanceof Uint8Array ? result.slice() : JSON.stringify(result));
}

/** The sharing server's routes in memory. It has no quotas and never removes a file. */
export function createMemoryServer(dependencies: ServerDependencies): MemoryServer {
  const state: ServerState = { ...dependencies, shares: [] };
  const switches: ServerSwitches = { delayMs: 0, failure: 'none', isRefusing: false };
  const requestLog: string[] = [];

  async function handleRequest(request: Request, path: string): Promise<Response> {
    const id = path.split('/')[2] ?? '';
    const handler = HANDLERS_BY_ROUTE[`${request.method} ${id ? path.replace(id, '{id}') : path}`];
    try {
      if (switches.failure === 'unavailable') throw new RouteError(503, 'database_unavailable');
      if (switches.isRefusing) throw new RouteError(401, 'invalid_token');
      if (!handler) throw new RouteError(404, 'not_found');
      return createResponse(await handler(state, request, id));
    } catch (error) {
      if (!(error instanceof RouteError)) throw error;
      const { code, message, status } = error;
      return new Response(JSON.stringify({ code, message }), { status });
    }
  }

  async function fetch(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url);
    requestLog.push(`${request.method} ${pathname}`);
    if (switches.delayMs > 0) await waitForDelay(switches.delayMs, request.signal);
    const response = await handleRequest(request, pathname);
    if (switches.failure === 'lostResponse') throw new TypeError('The connection was lost');
    return response;
  }

  function restoreEmptyBackup(): void {
    for (const { home } of state.shares) {
      const content = { revision: 0, records: new Map(), files: new Map() };
      Object.assign(home, content, { epoch: state.createId() });
    }
  }

  return { fetch, switches, state, requestLog, restoreEmptyBackup };
}
