import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { formatCount } from '../../components/formatCount';
import { waitForPaint } from '../../components/waitForPaint';
import { useServices } from '../device/ServicesContext';
import { countPoints } from '../workspace/project';
import { selectDecimalMark, selectProject } from '../workspace/selectors';
import { createFileName } from './createFileName';
import { createShareFlow } from './createShareFlow';
import { exportTable } from './exportTable';

/** Exports `state`, which was read at the tap, once the busy indicator is on screen. */
async function exportAfterPaint(state) {
  await waitForPaint();
  const project = selectProject(state);
  return { project, ...exportTable(project, selectDecimalMark(state)) };
}

export function useExportActions() {
  const store = useStore();
  const { share, clipboard, notices } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const [isCopying, setIsCopying] = useState(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      // Its Retry or Share would act on a panel that is gone.
      notices.dismissNotice();
    };
  }, [notices]);

  const actions = useMemo(() => {
    function showShareNotice(text, actionLabel) {
      notices.showNotice(
        text,
        isMounted.current ? { label: actionLabel, onPress: shareTable } : undefined,
      );
    }

    const shareFile = createShareFlow({
      share,
      isActive: () => isMounted.current,
      onBusyChange: setIsSharing,
      onFailure: () => showShareNotice("The file couldn't be shared", 'Retry'),
    });

    function shareTable() {
      return shareFile(async () => {
        const { project, csv } = await exportAfterPaint(store.getState());
        return { fileName: createFileName(project.name), text: csv };
      });
    }

    async function copyTable() {
      setIsCopying(true);
      const { project, tsv } = await exportAfterPaint(store.getState());
      const outcome = await clipboard.copyText(tsv);
      setIsCopying(false);
      if (outcome === 'tooLarge') {
        showShareNotice('This table is too large for the clipboard', 'Share');
      } else if (outcome === 'failed') {
        showShareNotice("The table couldn't be copied", 'Share');
      } else if (!clipboard.isConfirmedBySystem) {
        notices.showNotice(`Copied ${formatCount(countPoints(project.series), 'row')}`);
      }
    }

    return { shareTable, copyTable };
  }, [store, share, clipboard, notices]);

  return { ...actions, isSharing, isCopying };
}
