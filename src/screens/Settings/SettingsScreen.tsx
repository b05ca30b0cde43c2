import { Pending } from '@/components';

export const SettingsScreen = () => <Pending />;
