import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import type { CapturedMedia } from '@/domain/media/mediaChanges';
import { storePhoto } from '@/services/media/captureMedia';

import { useMediaContext } from './useMediaContext';

type PhotoImport = {
  pendingPhotoCount: number;
  /** Resolves to whether the photo was stored. */
  importPhoto: (uri: string) => Promise<boolean>;
  pickPhotos: () => Promise<void>;
  waitForImports: () => Promise<unknown>;
};

/** Compresses photos one at a time, which keeps their order and bounds the memory used. */
export function usePhotoImport(onImported: (media: CapturedMedia) => Promise<void>): PhotoImport {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const context = useMediaContext();
  const [pendingPhotoCount, setPendingPhotoCount] = useState(0);
  const lastImport = useRef(Promise.resolve(true));

  function showFailure(): void {
    showToast({ message: t('media.photoFailed'), isError: true });
  }

  async function runImport(uri: string): Promise<boolean> {
    try {
      await onImported(await storePhoto(context, uri));
      return true;
    } catch {
      showFailure();
      return false;
    } finally {
      setPendingPhotoCount((count) => count - 1);
    }
  }

  function importPhoto(uri: string): Promise<boolean> {
    setPendingPhotoCount((count) => count + 1);
    lastImport.current = lastImport.current.then(() => runImport(uri));
    return lastImport.current;
  }

  async function pickPhotos(): Promise<void> {
    try {
      const uris = await context.deviceServices.gallery.pickPhotos();
      await Promise.all(uris.map(importPhoto));
    } catch {
      showFailure();
    }
  }

  return { pendingPhotoCount, importPhoto, pickPhotos, waitForImports: () => lastImport.current };
}
