interface Resource {
	close(): unknown;
}

const resources: Resource[] = [];

afterEach(async () => {
	for (const resource of resources.splice(0).reverse()) await resource.close();
});

/** Resources close in reverse order. */
export function closeAfterTest<Value extends Resource>(resource: Value): Value {
	resources.push(resource);
	return resource;
}
