import { Pending } from '@/components';

export const ImagesScreen = () => <Pending />;
