services:
  border-wait:
    build: .
    image: border-wait
    restart: unless-stopped
    # Loopback only: put a proxy with HTTPS in front.
    ports:
      - "127.0.0.1:8080:8080"
    env_file:
      - path: .env
        required: false
    volumes:
      - history:/data
    logging:
      driver: json-file
      options:
        max-size: 10m
        max-file: "3"

volumes:
  history:
