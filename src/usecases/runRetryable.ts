import type { Runtime } from './runtime';

/**
 * Runs `operation` and resolves to whether it succeeded. A failed operation is kept in the
 * session, where the UI reports it and offers a retry.
 */
export async function runRetryable(
  { session }: Runtime,
  operation: () => Promise<unknown>,
): Promise<boolean> {
  session.setState({ failedOperation: null });
  try {
    await operation();
    return true;
  } catch {
    session.setState({ failedOperation: operation });
    return false;
  }
}
