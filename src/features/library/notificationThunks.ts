import {claimUnannouncedDocuments} from '../../database/documents';
import {getDocumentChange} from '../../domain/document';
import {listRecentDocuments} from '../../domain/libraryListing';
import {i18n} from '../../i18n/i18n';
import type {PermissionStatus} from '../../services/Permission';
import type {AppThunk} from '../../store';
import {reportFailure} from '../../sync/failures';
import {selectIsPresenting} from '../presentation/presentationSlice';
import {requireAccount} from '../session/account';
import {
  markNotificationPermissionRequested,
  resolveLanguageSetting,
} from '../settings/settingsSlice';

/**
 * Shows one notification for each version that has had none, and never rejects. Of a large batch,
 * only the most recent are shown. In presentation mode none is, because a buyer holds the device.
 */
export function announceDocumentChanges(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, extra) => {
    const {crashReporter, push, system} = extra.services;
    try {
      const documents = await claimUnannouncedDocuments(requireAccount(extra).db);
      if (selectIsPresenting(getState())) {
        return;
      }
      // In a background task, no component has set the language of `i18n`.
      const t = i18n.getFixedT(resolveLanguageSetting(getState().settings.language, system));
      for (const document of listRecentDocuments(documents)) {
        await push.showNotification({
          documentId: document.id,
          title: t(`library.notification.${getDocumentChange(document) ?? 'updated'}`),
          body: document.title,
          channelName: t('library.title'),
        });
      }
    } catch (error) {
      reportFailure(crashReporter, 'announceDocumentChanges', error);
    }
  };
}

/** Prompts once for each installation. Android's status does not show an earlier refusal. */
export function requestNotificationPermissionOnce(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    if (!getState().settings.hasRequestedNotificationPermission) {
      dispatch(markNotificationPermissionRequested());
      await services.push.requestPermission();
    }
  };
}

/**
 * Prompts for the permission. Android denies a repeated request without showing a prompt, and its
 * status stays `undetermined`, so a repeated denial opens the system settings.
 */
export function enableNotifications(): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, getState, {services: {push, system}}) => {
    const isRepeated = getState().settings.hasRequestedNotificationPermission;
    dispatch(markNotificationPermissionRequested());
    const status = await push.requestPermission();
    if (status === 'denied' && isRepeated) {
      await system.openAppSettings();
    }
    return status;
  };
}
