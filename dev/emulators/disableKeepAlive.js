// With --inspect-functions, the emulator names the function in one message and
// sends the request in another. On a reused socket the request can arrive first,
// and would run the previous function.
import http from "node:http";

http.globalAgent = new http.Agent({ keepAlive: false });
