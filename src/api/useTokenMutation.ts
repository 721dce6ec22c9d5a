import { useServices } from '../services/ServicesContext';
import { useApiMutation } from './hooks';
import { startSession } from './session';

/** Wraps a write that answers with a session token, and continues with that token. */
export function useTokenMutation<Result extends { token: string | null }, Variables = void>(
  requestToken: (variables: Variables) => Promise<Result>,
) {
  const services = useServices();
  return useApiMutation(async (variables: Variables) => {
    const result = await requestToken(variables);
    if (result.token) {
      await startSession(services, result.token);
    }
    return result;
  });
}
