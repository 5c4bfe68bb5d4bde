.preview {
	--card: light-dark(#ffffff, #1c1c1e);
	--control: light-dark(#f2f2f7, #2c2c2e);
	--muted: light-dark(#6b6b74, #a1a1aa);
	--hairline: light-dark(#0000001a, #ffffff1a);
	display: flex;
	flex: 1;
	align-items: safe center;
	justify-content: safe center;
	background: light-dark(#f2f2f7, #0b0b0e);
	color: light-dark(#000000, #ffffff);
	font:
		14px / 20px Inter_400Regular,
		system-ui,
		sans-serif;
}

.preview-notice {
	flex-direction: column;
}

.preview-page {
	flex-wrap: wrap;
	gap: 24px 64px;
	padding: 24px;
	overflow: auto;
	background-image: radial-gradient(90% 60% at 30% 115%, #ff8f7055, #6d4bd82e 45%, transparent);
}

.preview :is(button, select, input[type="text"]) {
	height: 34px;
	padding: 0 14px;
	border: 0;
	border-radius: 17px;
	background: var(--control);
	color: inherit;
	font:
		13px Inter_500Medium,
		system-ui,
		sans-serif;
}

.preview :is(button, select, label) {
	cursor: pointer;
}

.preview :is(button:active, button:disabled) {
	opacity: 0.6;
}

.preview :focus-visible {
	outline: 2px solid #f9709f;
	outline-offset: 2px;
}

.control-panel {
	display: grid;
	flex: 0 1 680px;
	grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
	column-gap: 20px;
	margin: 0;
	padding: 0;
	border: 0;
}

.control-panel header {
	grid-column: 1 / -1;
}

.control-panel h1 {
	margin: 0 18px;
	font:
		32px / 38px Inter_600SemiBold,
		sans-serif;
	letter-spacing: -0.8px;
}

.control-panel :is(h2, p) {
	margin: 8px 18px;
	color: var(--muted);
	font: inherit;
}

.control-panel a {
	color: light-dark(#000000, #ffffff);
	text-underline-offset: 3px;
}

.control-group {
	margin-top: 20px;
}

.control-group > p {
	font-size: 12px;
	line-height: 16px;
}

.control-card {
	padding: 2px 18px;
	border-radius: 26px;
	background: var(--card);
}

.control-row {
	display: flex;
	align-items: center;
	justify-content: space-between;
	gap: 8px;
	min-height: 54px;
}

.control-row + .control-row {
	border-top: 1px solid var(--hairline);
}

.control-row small {
	display: block;
	color: light-dark(#d12a20, #ff6961);
}

.control-card .control-row select {
	padding-right: 4px;
	border-right: 10px solid transparent;
	field-sizing: content;
}

.control-row input[type="text"] {
	flex: 1;
	min-width: 0;
}

.control-row input[type="checkbox"] {
	width: 46px;
	height: 28px;
	margin: 0;
	border-radius: 14px;
	background:
		radial-gradient(circle, #ffffff 11px, transparent 12px) left / 28px no-repeat light-dark(#d4d4da, #45454b);
	cursor: pointer;
	transition: background 150ms;
	appearance: none;
}

.control-row input[type="checkbox"]:checked {
	background-color: light-dark(#1b7f37, #30d158);
	background-position: right;
}

.key-list {
	display: flex;
	flex-wrap: wrap;
	gap: 6px;
	margin: 14px 0;
	padding: 0;
	list-style: none;
}

.key-list li {
	padding: 4px 10px;
	border-radius: 12px;
	background: var(--control);
	font:
		12px / 20px JetBrainsMono_400Regular,
		monospace;
	user-select: all;
}
