import { Pending } from '@/components';

export const ParallaxScreen = () => <Pending />;
