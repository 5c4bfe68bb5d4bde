<!DOCTYPE html>
<html lang="en">
	<head>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
		<meta name="color-scheme" content="light dark">
		<title>Amble</title>
		<link rel="icon" href="data:,">
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
			}
			body {
				overflow: hidden;
				-webkit-font-smoothing: antialiased;
			}
			#root {
				display: flex;
			}
			/* A phone draws neither scroll bars nor an outline around a focused text field. */
			* {
				scrollbar-width: none;
			}
			input,
			textarea {
				outline: none;
			}
			/* On a phone, a multiline field grows with its text. */
			textarea {
				field-sizing: content;
				resize: none;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
