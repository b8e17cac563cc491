import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import { translateErrorCode } from '@plant-safety/locales/translator';
import { useAccount } from '../session/use-account';

/** Returns a function that describes an error in the user's language. */
export function useErrorText(): (error: unknown) => string {
  const language = useAccount((account) => account.language);
  return (error) => {
    if (error instanceof DomainError) return translateErrorCode(error.code, language);
    console.error(error);
    return translateErrorCode('internal_error', language);
  };
}
