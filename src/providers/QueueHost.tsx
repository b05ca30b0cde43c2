export const QueueHost = () => null;
