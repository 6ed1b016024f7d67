import { showSystemDialog } from './systemUi';

export const shareText = async message =>
  showSystemDialog({ title: 'Share', message });
