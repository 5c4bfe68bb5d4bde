export { NotFoundScreen as default } from "../components/recovery/not-found-screen";
