import { once } from "node:events";
import { createServer } from "node:http";
import { Socket } from "node:net";
import { createHttpLabelSource } from "../../src/services/device/httpLabelSource";

let server;
let requestedUrls;

async function startLabelServer(respond) {
  requestedUrls = [];
  server = createServer((request, response) => {
    requestedUrls.push(request.url);
    respond(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return createHttpLabelSource(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

it("returns the summary", async () => {
  const source = await startLabelServer((response) => response.end('{"summary":"Label text"}'));
  await expect(source.getLabelSummary("atropine")).resolves.toBe("Label text");
});

it("rejects a response with no summary", async () => {
  const source = await startLabelServer((response) =>
    response.end("<html>Sign in to the network</html>"),
  );
  await expect(source.getLabelSummary("atropine")).rejects.toThrow();
});

it("rejects a status of 503 after one request", async () => {
  const source = await startLabelServer((response) => response.writeHead(503).end());
  await expect(source.getLabelSummary("calcium chloride")).rejects.toThrow("503");
  expect(requestedUrls).toEqual(["/labels?name=calcium+chloride"]);
});

it("rejects after 8 s with no answer", async () => {
  const source = await startLabelServer(() => {});
  await expect(source.getLabelSummary("atropine")).rejects.toThrow("timeout of 8000ms");
});

it("rejects and opens no connection without a base URL", async () => {
  const connect = jest.spyOn(Socket.prototype, "connect");
  await expect(createHttpLabelSource(null).getLabelSummary("atropine")).rejects.toThrow(
    "unreachable",
  );
  expect(connect).not.toHaveBeenCalled();
});
