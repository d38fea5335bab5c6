/** Build settings that react-native-dotenv inlines. `.env.example` describes them. */
declare module '@env' {
  export const DOMESTIC_SERVER_URL: string | undefined;
  export const OVERSEAS_SERVER_URL: string | undefined;
  export const SENTRY_DSN: string | undefined;
}
