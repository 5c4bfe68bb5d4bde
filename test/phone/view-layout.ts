import { View } from "react-native";

const VIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 100 };

// Jest computes no layout, and Legend List accepts no presses until each of its rows has a size.
View.prototype.componentDidMount = function emitLayout() {
	this.props.onLayout?.({ nativeEvent: { layout: VIEW_LAYOUT } });
};
