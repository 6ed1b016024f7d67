export { expect } from '@playwright/test';
export { blockApi } from './blockApi';
export { test } from './fixtures';
export { MAP_CENTER, offsetPoint } from './points';
export { CARDS, PASSWORD, createEmailAddress, getPhotoPath } from './testData';
