import { QueryErrorResetBoundary } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { t } from '../i18n/i18n.js';
import EmptyState from './EmptyState.js';
import Page from './Page.js';
import ProblemBanner from './ProblemBanner.js';

const Fault = ({ error, resetErrorBoundary }) => (
  <Page title={t('app_name')}>
    <EmptyState
      icon='alert-outline'
      message={t('screen_failed')}
      action={{ label: t('retry'), onPress: resetErrorBoundary }}
    />
    <ProblemBanner error={error} />
  </Page>
);

/** Keeps a fault in one screen from closing the app. */
const FaultBoundary = ({ children }) => (
  <QueryErrorResetBoundary>
    {({ reset }) => (
      <ErrorBoundary FallbackComponent={Fault} onReset={reset}>
        {children}
      </ErrorBoundary>
    )}
  </QueryErrorResetBoundary>
);

export default FaultBoundary;
