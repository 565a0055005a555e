import type { UnknownAction } from '@reduxjs/toolkit';
import type { Settings } from '../../types/entities';
import { mergeSettings } from '../actions';

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  markingLayout: 'list',
  lastBackupAt: null,
};

export default function settingsReducer(
  settings: Settings = DEFAULT_SETTINGS,
  action: UnknownAction,
): Settings {
  return mergeSettings.match(action)
    ? { ...settings, ...action.payload }
    : settings;
}
