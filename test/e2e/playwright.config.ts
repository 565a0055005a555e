import { defineConfig } from '@playwright/test';
import { previewConfig } from '../../dev/browser/preview-config';

export default defineConfig(previewConfig);
