import { Pending } from '@/components';

export const EditorScreen = () => <Pending />;
