"""Development stand-ins and tools. Production code imports nothing from here."""
