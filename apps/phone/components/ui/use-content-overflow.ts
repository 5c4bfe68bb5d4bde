import { useState } from "react";
import type { ScrollViewProps } from "react-native";

interface ContentOverflow {
	hasOverflow: boolean;
	/** To be spread on the scroll view. */
	measurementProps: Pick<ScrollViewProps, "onLayout" | "onContentSizeChange">;
}

/** Reports whether a vertical scroll view's content is taller than its viewport. */
export function useContentOverflow(): ContentOverflow {
	const [viewportHeight, setViewportHeight] = useState(0);
	const [contentHeight, setContentHeight] = useState(0);

	return {
		hasOverflow: contentHeight > viewportHeight + 1,
		measurementProps: {
			onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
			onContentSizeChange: (_width, height) => setContentHeight(height),
		},
	};
}
