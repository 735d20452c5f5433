import { runExpo } from "./expo";

runExpo(
  "start",
  "dev",
  "--web",
  "--localhost",
  "--port",
  process.env.PORT ?? "8081",
);
