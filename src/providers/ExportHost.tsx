export const ExportHost = () => null;
