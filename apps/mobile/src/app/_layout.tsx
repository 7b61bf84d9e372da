import { ErrorScreen } from '../features/errors/error-screen';

export { ErrorScreen as ErrorBoundary };
export { RootLayout as default } from '../navigation/root-layout';

export const unstable_settings = { screenErrorBoundary: ErrorScreen };
