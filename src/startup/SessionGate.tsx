import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FailureScreen } from '@/components/FailureScreen';
import { CurrentHomeProvider } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { DatabaseTooNewError } from '@/ledger/migrateDatabase';
import { LedgerContext } from '@/ledger/useLedger';

import { type Session, startSession } from './startSession';

type StartupResult = { session: Session } | { error: unknown };

/** Renders `children` once the ledger is open, or says why it could not be opened. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    if (result !== null) {
      hideSplashScreen();
      return;
    }
    startSession(services).then(
      (session) => setResult({ session }),
      (error: unknown) => setResult({ error }),
    );
  }, [result, services]);

  if (result === null) return null;
  if ('error' in result) {
    const isTooNew = result.error instanceof DatabaseTooNewError;
    return (
      <FailureScreen
        title={t('common.error.startupTitle')}
        message={t(isTooNew ? 'common.error.databaseTooNew' : 'common.error.startupMessage')}
        onRetry={() => setResult(null)}
      />
    );
  }
  // Above this component, the boundary would discard the effect that hides the splash screen.
  return (
    <ErrorBoundary>
      <LedgerContext value={result.session.ledger}>
        <CurrentHomeProvider store={result.session.currentHomeStore}>
          {children}
        </CurrentHomeProvider>
      </LedgerContext>
    </ErrorBoundary>
  );
}
