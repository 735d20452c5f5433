import { runExpo } from "./expo";

const port = process.env.PORT ?? "8081";

runExpo("dev", ["start", "--web", "--localhost", "--port", port]);
