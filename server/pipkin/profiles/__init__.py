"""Routes that combine several features, in one subpackage per resource."""
