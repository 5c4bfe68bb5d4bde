export { ProvidersScreen as default } from "../../components/providers/providers-screen";
