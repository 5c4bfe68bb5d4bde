import { describeChatError } from "@amble/core/chat/error-descriptions";
import type { KeyTestResult } from "@amble/core/providers/cloud/api-keys";
import type { ReactElement } from "react";
import { Notice } from "../ui/notice";

interface KeyTestNoticeProps {
	vendorName: string;
	result: KeyTestResult;
}

export function KeyTestNotice({ vendorName, result }: KeyTestNoticeProps): ReactElement {
	if (result === "passed") {
		return (
			<Notice tone="success" title="Your key works" detail={`${vendorName} answered a one-word message.`} />
		);
	}
	const { title, detail } = describeChatError(result, { providerName: vendorName });
	const isKeyUnusable = result === "key_refused" || result === "key_missing";
	return (
		<Notice
			tone="error"
			title={title}
			detail={isKeyUnusable ? "Replace the key with a new one." : detail}
			code={result}
		/>
	);
}
