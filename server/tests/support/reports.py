import json

CRASH = {"errorName": "TypeError", "screen": "queue", "frames": ["QueueRow", "renderWithHooks"]}
REPORT = {
    "appVersion": "1.0.0",
    "platform": "ios",
    "osVersion": "18.2",
    "crashes": [CRASH],
    "errors": [{"kind": "timeout", "serviceType": "sonarr", "count": 3}],
    "timings": [{"operation": "library", "count": 2, "medianMs": 420, "maxMs": 900}],
}


def upload_report(client, content=None, **changes):
    content = content or json.dumps({**REPORT, **changes})
    return client.post("/diagnostics", files={"report": ("report.json", content)})
