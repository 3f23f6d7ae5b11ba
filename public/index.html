<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<meta name="referrer" content="same-origin" />
		<meta name="color-scheme" content="dark light" />
		<meta name="theme-color" content="#1f1c1b" media="(prefers-color-scheme: dark)" />
		<meta name="theme-color" content="#f2f0ee" media="(prefers-color-scheme: light)" />
		<title>%WEB_TITLE%</title>
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/icon-192.png" />
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
				background: light-dark(#f2f0ee, #1f1c1b);
			}
			#root {
				display: flex;
			}
		</style>
	</head>
	<body>
		<noscript>Cuestack needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
