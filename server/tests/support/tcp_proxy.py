import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

POLL_INTERVAL_SECONDS = 0.01


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with socket.create_connection(self.server.target) as upstream, suppress(ConnectionError):
            peers = {self.request: upstream, upstream: self.request}
            while True:
                readable, _, _ = select.select(peers, [], [])
                for source in readable:
                    data = source.recv(65536)
                    if not data or not self.server.is_available:
                        return
                    peers[source].sendall(data)


class TcpProxy(ThreadingTCPServer):
    """Forwards a loopback port to `target`. Drops every connection unless `is_available`."""

    daemon_threads = True

    def __init__(self, target):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.target = target
        self.is_available = True
        Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True).start()

    def __exit__(self, *_):
        self.shutdown()
        self.server_close()
