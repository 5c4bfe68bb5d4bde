.phone-frame {
	position: relative;
	flex: none;
	width: 390px;
	height: clamp(568px, 100vh - 68px, 844px);
	overflow: hidden;
	border: 10px solid #050506;
	border-radius: 58px;
	background: light-dark(#ffffff, #000000);
	box-shadow:
		0 0 0 2px #45454d,
		0 30px 80px #1a0f3d55;
}

.phone-frame iframe {
	display: block;
	width: 100%;
	height: 100%;
	border: 0;
}

.status-bar,
.camera-cutout,
.home-indicator {
	position: absolute;
	inset-inline: 0;
	margin-inline: auto;
	pointer-events: none;
}

.status-bar {
	top: 14px;
	display: flex;
	align-items: center;
	justify-content: space-between;
	padding-inline: 46px 42px;
	color: #ffffff;
	font:
		16px Inter_600SemiBold,
		sans-serif;
	mix-blend-mode: difference;
}

.camera-cutout {
	top: 10px;
	width: 108px;
	height: 31px;
	border-radius: 16px;
	background: #050506;
}

.home-indicator {
	bottom: 8px;
	width: 134px;
	height: 5px;
	border-radius: 3px;
	background: #ffffff;
	mix-blend-mode: difference;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that the app measures its insets with. */
.in-phone-frame body > div[style*="safe-area-inset-top"] {
	/* biome-ignore lint/complexity/noImportantStyles: It overrides an inline style. */
	padding: 50px 0 34px !important;
}
