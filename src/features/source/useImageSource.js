import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { waitForPaint } from '../../components/waitForPaint';
import { useServices } from '../device/ServicesContext';
import { importImage } from './importImage';

const DENIALS = ['cameraDenied', 'libraryDenied'];

/** Picks and imports an image. `denials` last until the app returns to the foreground. */
export function useImageSource() {
  const dispatch = useDispatch();
  const { picker, system } = useServices();
  const [denials, setDenials] = useState([]);
  const [failure, setFailure] = useState(null);
  const [isImporting, setIsImporting] = useState(false);
  // The picker keeps one pending call, so a double tap must not start a second.
  const isLocked = useRef(false);

  // Permissions cannot be queried, and the user may just have granted them in Settings.
  useEffect(() => {
    const subscription = system.addForegroundListener(() => setDenials([]));
    return () => subscription.remove();
  }, [system]);

  async function pickAndImport(source) {
    const picked = await picker.pickImage(source);
    if (picked.refusal) {
      return picked.refusal;
    }
    setIsImporting(true);
    await waitForPaint();
    return dispatch(importImage(picked));
  }

  async function chooseSource(source) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setFailure(null);
    const refusal = await pickAndImport(source);
    await picker.removeTemporaryFiles();
    isLocked.current = false;
    setIsImporting(false);
    if (DENIALS.includes(refusal)) {
      setDenials(previous => [...new Set([...previous, refusal])]);
    } else if (refusal !== 'cancelled') {
      setFailure(refusal);
    }
  }

  return { denials, failure, isImporting, chooseSource };
}
