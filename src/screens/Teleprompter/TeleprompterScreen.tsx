import { Pending } from '@/components';

export const TeleprompterScreen = () => <Pending />;
