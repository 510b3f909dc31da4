export { buildPreview as default } from './previewStack.ts';
