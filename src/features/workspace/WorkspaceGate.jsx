import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { ErrorScreen } from '../../components/ErrorScreen';
import { Screen } from '../../components/Screen';
import { leaveProject } from './navigationThunks';
import { startApp } from './startApp';

/** Renders `children` once the database is open, and an error screen if it fails or they throw. */
export function WorkspaceGate({ children }) {
  const dispatch = useDispatch();
  // 'starting', 'ready' or 'failed'.
  const [status, setStatus] = useState('starting');

  useEffect(() => {
    if (status === 'starting') {
      dispatch(startApp()).then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      );
    }
  }, [dispatch, status]);

  function renderScreenError(resetError) {
    function showProjects() {
      dispatch(leaveProject());
      resetError();
    }
    return (
      <ErrorScreen
        title="Something went wrong"
        message="This screen couldn't be shown. Nothing has been deleted."
        actions={[
          { label: 'Try again', onPress: resetError },
          { label: 'Projects', onPress: showProjects },
        ]}
      />
    );
  }

  if (status === 'starting') {
    return <Screen />;
  }
  if (status === 'failed') {
    return (
      <ErrorScreen
        title="Your plots can't be opened"
        message="Nothing has been deleted. Check that the phone has free storage, then try again or restart the app."
        actions={[{ label: 'Try again', onPress: () => setStatus('starting') }]}
      />
    );
  }
  return <ErrorBoundary renderFallback={renderScreenError}>{children}</ErrorBoundary>;
}
