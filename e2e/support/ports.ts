export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8200);

export function getApiPort(workerIndex: number): number {
  return PREVIEW_PORT + 1 + workerIndex;
}
