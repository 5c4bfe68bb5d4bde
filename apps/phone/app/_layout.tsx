export { ErrorScreen as ErrorBoundary } from "../components/recovery/error-screen";
export { RootLayout as default } from "../components/root/root-layout";
